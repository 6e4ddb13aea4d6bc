import { PayloadTooLargeException } from '@nestjs/common';
import type { CallHandler, ExecutionContext, NestInterceptor } from '@nestjs/common';
import type { Request } from 'express';
import { catchError } from 'rxjs';
import type { Observable } from 'rxjs';

const MULTIPART_OVERHEAD_BYTES = 512 * 1024;

/**
 * Refuses an upload by its Content-Length before reading it, and replaces multer's own size error
 * with `message`. It must precede the `FileInterceptor`.
 */
export class UploadLimitInterceptor implements NestInterceptor {
  constructor(
    private readonly maxBytes: number,
    private readonly message: string,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const { headers } = context.switchToHttp().getRequest<Request>();
    if (Number(headers['content-length']) > this.maxBytes + MULTIPART_OVERHEAD_BYTES) {
      throw new PayloadTooLargeException(this.message);
    }
    return next.handle().pipe(
      catchError((error: unknown) => {
        const isTooLarge = error instanceof PayloadTooLargeException;
        throw isTooLarge ? new PayloadTooLargeException(this.message) : error;
      }),
    );
  }
}
