import { Module } from '@nestjs/common';
import { DiagnosisModule } from '../diagnosis/diagnosis.module';
import { AiModule } from '../integrations/ai/ai.module';
import { ShopsModule } from '../shops/shops.module';
import { TodoBuilder } from './todo-builder';
import { TodoStore } from './todo-store';
import { TodosController } from './todos.controller';
import { TodosService } from './todos.service';

@Module({
  imports: [AiModule, ShopsModule, DiagnosisModule],
  controllers: [TodosController],
  providers: [TodoStore, TodosService, TodoBuilder],
  exports: [TodosService],
})
export class TodosModule {}
