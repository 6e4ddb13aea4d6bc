import { rm } from 'node:fs/promises';
import type { CallHandler, ExecutionContext, NestInterceptor } from '@nestjs/common';
import { Mutex } from 'async-mutex';
import type { Request } from 'express';
import { from, lastValueFrom } from 'rxjs';
import type { Observable } from 'rxjs';

/**
 * Handles one uploaded file at a time, because each can take a large share of the process's memory.
 * The others wait on disk, and each is removed afterward. It must follow the `FileInterceptor`.
 */
export class ImportQueueInterceptor implements NestInterceptor {
  private readonly mutex = new Mutex();

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const { file } = context.switchToHttp().getRequest<Request>();
    return from(
      this.mutex.runExclusive(() =>
        lastValueFrom(next.handle()).finally(() => file && rm(file.path, { force: true })),
      ),
    );
  }
}
