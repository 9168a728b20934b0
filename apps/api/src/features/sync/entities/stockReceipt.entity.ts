import type { StockReceipt } from '@forecount/domain';
import { Column, Entity, Index } from 'typeorm';

import { StationRecordEntity } from './record.entity';

@Entity('stock_receipts')
@Index(['organisationId', 'stationId', 'date'])
export class StockReceiptEntity
  extends StationRecordEntity
  implements StockReceipt
{
  @Column('uuid')
  productId: string;

  @Column('numeric')
  quantity: string;

  @Column('date')
  date: string;

  @Column('text')
  note: string;

  @Column('numeric', { nullable: true })
  deliveryNoteQuantity: string | null;
}
