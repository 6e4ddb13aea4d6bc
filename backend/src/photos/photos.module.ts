import { Global, Module } from '@nestjs/common';
import type { OnModuleInit } from '@nestjs/common';
import { MulterModule } from '@nestjs/platform-express';
import { Configuration } from '../configuration';
import { PhotoStorage } from './photo-storage';
import { PhotosController } from './photos.controller';
import { PhotosService } from './photos.service';

@Global()
@Module({
  imports: [
    MulterModule.registerAsync({
      inject: [PhotoStorage],
      useFactory: (storage: PhotoStorage) => ({ dest: storage.temporaryDirectory }),
    }),
  ],
  controllers: [PhotosController],
  providers: [
    PhotosService,
    {
      provide: PhotoStorage,
      inject: [Configuration],
      useFactory: ({ storageDirectory }: Configuration) => new PhotoStorage(storageDirectory),
    },
  ],
  exports: [PhotoStorage],
})
export class PhotosModule implements OnModuleInit {
  constructor(private readonly storage: PhotoStorage) {}

  onModuleInit(): Promise<void> {
    return this.storage.removeStaleUploads();
  }
}
