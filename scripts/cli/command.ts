import path from "node:path";
import { z } from "zod";

import {
  DEFAULT_SENSITIVITY,
  MAX_SENSITIVITY,
  MIN_SENSITIVITY,
} from "@/src/domain/detection/sensitivity";

/** npm runs scripts in the project root and keeps the caller's directory in INIT_CWD. */
export const resolveArgumentPath = (argument: string): string =>
  path.resolve(process.env.INIT_CWD ?? ".", argument);

export const sensitivityOptionSchema = z
  .string()
  .regex(/^\d+$/, `Expected an integer from ${MIN_SENSITIVITY} to ${MAX_SENSITIVITY}`)
  .transform(Number)
  .pipe(z.int().min(MIN_SENSITIVITY).max(MAX_SENSITIVITY))
  .default(DEFAULT_SENSITIVITY);

/** Validates the `values` of `parseArgs`. The error names each invalid option and its value. */
export const validateOptions = <Options>(schema: z.ZodType<Options>, values: unknown): Options => {
  const result = schema.safeParse(values, { reportInput: true });
  if (!result.success) {
    const messages = result.error.issues.map(
      ({ path: [name], message, input }) =>
        `--${String(name)}: ${message}, got ${JSON.stringify(input) ?? "no value"}`,
    );
    throw new Error([...messages, "Run with --help for usage."].join("\n"));
  }
  return result.data;
};

/** Prints the error without a stack trace and makes the process exit with status 1. */
export const reportFailure = (error: unknown, subject?: string): void => {
  const message = error instanceof Error ? error.message : String(error);
  console.error(subject ? `${subject}: ${message}` : message);
  process.exitCode = 1;
};
