import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BarcodeLink } from '../../domain/scan';
import { useBarcodeLinks } from '../../hooks/scanner/useBarcodeLinks';
import { useFormatters } from '../../hooks/useFormatters';
import { ListRow } from '../ui/ListRow';
import { QueryView } from '../ui/QueryView';
import { Sheet } from '../ui/Sheet';
import { StateCard } from '../ui/StateCard';
import { SheetList } from './SheetList';

interface BarcodeLinksSheetProps {
  sessionId: string;
  onEdit: (link: BarcodeLink) => void;
  onClose: () => void;
}

/** Lists the session's linked barcodes, so that a wrong one can be corrected or removed. */
export function BarcodeLinksSheet({ sessionId, onEdit, onClose }: BarcodeLinksSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const linksQuery = useBarcodeLinks(sessionId);
  return (
    <Sheet
      title={t('scanner.link.listTitle')}
      subtitle={t('scanner.link.listSubtitle')}
      hasOwnScrolling={Boolean(linksQuery.data?.length)}
      onClose={onClose}
    >
      <QueryView query={linksQuery}>
        {(links) =>
          links.length === 0 ? (
            <StateCard icon="link" title={t('scanner.link.emptyTitle')} message={t('scanner.link.emptyMessage')} />
          ) : (
            <SheetList
              data={links}
              keyExtractor={({ item, barcode }) => item.id + barcode}
              renderItem={({ item: link }) => (
                <ListRow
                  icon="link"
                  title={link.item.name}
                  subtitle={link.barcode}
                  value={t('scanner.link.adds', { quantity: formatQuantity(link.packQty) })}
                  onPress={() => onEdit(link)}
                />
              )}
            />
          )
        }
      </QueryView>
    </Sheet>
  );
}
