import { type AiCoach, type AiRequest, AiRequestError } from "./aiCoach";
import { readChatCompletion } from "./chatCompletion";
import { ANALYSIS_PROMPTS, TIP_PROMPTS } from "./prompts";

type Configuration = {
  /** The full chat-completions endpoint of a gateway that holds the vendor's key. */
  url: string | null;
  /** Left out of requests when absent, for a gateway that chooses the model. */
  model?: string | null;
  fetch: (url: string, options: RequestInit) => Promise<Response>;
};

const assertSecureUrl = (url: string) => {
  const { protocol, hostname } = new URL(url);
  if (protocol !== "https:" && hostname !== "127.0.0.1") {
    throw new Error(`AI url "${url}" must use https, since requests carry transcripts.`);
  }
};

/** A vendor-neutral client for the chat-completions format. It sends no key or user identifier. */
export const createHttpAiCoach = ({ url, model, fetch }: Configuration): AiCoach => {
  if (url) assertSecureUrl(url);

  const requestCompletion = async (prompt: string, { transcript, signal }: AiRequest) => {
    if (!url) throw new AiRequestError("unreachable", "This build has no AI url.");

    try {
      const response = await fetch(url, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({
          model: model || undefined,
          messages: [
            { role: "system", content: prompt },
            { role: "user", content: JSON.stringify({ transcript }) },
          ],
          response_format: { type: "json_object" },
        }),
        credentials: "omit",
        // A redirect would send the transcript to an address that the build did not configure.
        redirect: "error",
        signal,
      });
      return await readChatCompletion(response);
    } catch (cause) {
      if (cause instanceof AiRequestError) throw cause;
      throw new AiRequestError("unreachable", `AI request to ${url} did not complete.`, { cause });
    }
  };

  return {
    isConfigured: Boolean(url),
    requestAnalysis: (request) => requestCompletion(ANALYSIS_PROMPTS[request.language], request),
    requestTip: (request) => requestCompletion(TIP_PROMPTS[request.language], request),
  };
};
