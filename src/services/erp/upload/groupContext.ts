import type { CompanyClient } from '../../../api/stockWrites';
import type { ServiceContext } from '../../context';

/** What the steps that upload one group of items share. */
export interface GroupContext extends Pick<ServiceContext, 'database' | 'random'> {
  client: CompanyClient;
  sessionId: string;
  onItemSent: (itemId: string) => void;
}
