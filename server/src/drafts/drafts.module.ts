import { Module } from '@nestjs/common';
import { DraftStore } from './draft-store';

@Module({ providers: [DraftStore], exports: [DraftStore] })
export class DraftsModule {}
