import { Module } from '@nestjs/common';
import { ImageStore } from './image-store';
import { MediaController } from './media.controller';

@Module({ controllers: [MediaController], providers: [ImageStore], exports: [ImageStore] })
export class MediaModule {}
