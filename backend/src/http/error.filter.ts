import { Catch, HttpException, HttpStatus, Logger } from '@nestjs/common';
import type { ArgumentsHost, ExceptionFilter } from '@nestjs/common';
import { DomainError } from '@siltline/domain/errors';
import type { Response } from 'express';
import { isDatabaseOutage } from './database-outage';
import { MAX_JSON_MEGABYTES } from './json-body';

/** The fields of an `http-errors` error, which Express middleware throws. */
interface MiddlewareError extends Error {
  status?: number;
  type?: string;
}

function createStatusError(status: number, message: string): DomainError {
  return new DomainError(status, { code: String(HttpStatus[status]).toLowerCase(), message });
}

function toDomainError(error: Error): DomainError {
  if (error instanceof DomainError) return error;
  if (error instanceof HttpException) return createStatusError(error.getStatus(), error.message);
  const { status = 500, type } = error as MiddlewareError;
  if (type === 'entity.too.large') {
    return createStatusError(413, `A request can hold at most ${MAX_JSON_MEGABYTES} MB of JSON.`);
  }
  // A middleware's own message may contain a file path.
  if (status === 404) return createStatusError(404, 'This address does not exist.');
  if (status < 500) return createStatusError(status, 'The request could not be read.');
  if (isDatabaseOutage(error)) {
    return createStatusError(503, 'The database is not available. Try again in a moment.');
  }
  return createStatusError(500, 'Something went wrong on the server. Try again.');
}

/** Answers every error with an `ErrorBody`. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name);

  catch(error: Error, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const { status, body } = toDomainError(error);
    if (status >= 500) this.logger.error(error);
    if (response.headersSent) {
      // Otherwise the client would take a partial download for a complete one.
      response.destroy();
      return;
    }
    response.removeHeader('Content-Disposition');
    response.status(status).type('json').json(body);
  }
}
