import { Module } from '@nestjs/common';
import { ExportsModule } from '../exports/exports.module';
import { ContactsController } from './contacts.controller';

@Module({ imports: [ExportsModule], controllers: [ContactsController] })
export class ContactsModule {}
