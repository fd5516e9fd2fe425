import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import type { z } from "zod";
import type { FailureAnswer, ApiErrorCode } from "@/types/api";
import { describeFault } from "@/types/describe-fault";

export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: ApiErrorCode,
    message: string,
    readonly retryAfterS?: number,
  ) {
    super(message);
  }
}

/** The input in its checked form, or a 400 that names the first field at fault. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new ApiError(400, "badRequest", describeFault(result.error));
}

function toApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError(error.statusCode, "badRequest", error.message);
  }
  // A failed query's own message quotes its parameters, tokens among them; its cause does not.
  const { name, message } = error.cause instanceof Error ? error.cause : error;
  request.log.error({ route: request.routeOptions.url, name }, message);
  return new ApiError(500, "serverError", "the server could not answer; try again");
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, retryAfterS } = toApiError(error, request);
  if (retryAfterS) reply.header("retry-after", retryAfterS);
  reply.code(statusCode).send({ error: { code, message } } satisfies FailureAnswer);
}
