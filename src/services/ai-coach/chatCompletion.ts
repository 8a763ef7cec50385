import { z } from "zod";

import { AiRequestError } from "./aiCoach";

const MAX_RESPONSE_BYTES = 128 * 1024;

/** Some models put their JSON in a Markdown code block despite `response_format`. */
const CODE_FENCE_PATTERN = /^```(?:json)?|```$/g;

const completionSchema = z.object({
  choices: z
    .array(
      z.object({
        finish_reason: z.string().nullish(),
        message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
      }),
    )
    .min(1),
});

/** Stops downloading at `MAX_RESPONSE_BYTES`, so that an endless response cannot fill memory. */
const readBody = async ({ body }: Response): Promise<string> => {
  if (body === null) return "";

  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = "";
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength;
    if (byteCount > MAX_RESPONSE_BYTES) {
      await reader.cancel();
      throw new AiRequestError("invalid-reply", `AI response exceeds ${MAX_RESPONSE_BYTES} bytes.`);
    }
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text;
};

const parseJson = <Value>(schema: z.ZodType<Value>, text: string, name: string): Value => {
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    throw new AiRequestError("invalid-reply", `AI ${name} is not the expected JSON.`, { cause });
  }
};

/** Returns the JSON value that the model wrote in a chat-completions `response`. */
export const readChatCompletion = async (response: Response): Promise<unknown> => {
  if (!response.ok) {
    const reason = response.status === 429 ? "rate-limited" : "service-error";
    throw new AiRequestError(reason, `AI service responded with HTTP status ${response.status}.`);
  }

  const [choice] = parseJson(completionSchema, await readBody(response), "response body").choices;
  if (choice.message.refusal || choice.finish_reason === "content_filter") {
    throw new AiRequestError("refused", "AI model refused the request.");
  }
  const content = (choice.message.content ?? "").trim().replace(CODE_FENCE_PATTERN, "");
  return parseJson(z.unknown(), content, "message content");
};
