import type { ToneName } from '../../constants/theme';
import type { ReportFormat } from '../../domain/report';
import type { IconName } from '../ui/Icon';

export const FORMAT_APPEARANCES: Record<ReportFormat, { icon: IconName; tone: ToneName }> = {
  csv: { icon: 'grid', tone: 'green' },
  pdf: { icon: 'file-text', tone: 'brand' },
};
