import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ItemList } from '../../components/countList/ItemList';
import { ListFilters } from '../../components/countList/ListFilters';
import { ScanButton } from '../../components/countList/ScanButton';
import { SearchRow } from '../../components/countList/SearchRow';
import { ActiveSessionView } from '../../components/sessions/ActiveSessionView';
import { SessionHeader } from '../../components/sessions/SessionHeader';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { SPACING } from '../../constants/theme';
import { isReadOnly, type CountSession } from '../../domain/session';
import { useCountListQuery } from '../../hooks/items/useCountListQuery';
import { useOpenAddItem } from '../../hooks/items/useOpenAddItem';

export function CountListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ActiveSessionView fallbackHeader={<TabHeader title={t('common.tabs.Count')} />}>
        {(session) => <CountList session={session} />}
      </ActiveSessionView>
    </Screen>
  );
}

function CountList({ session }: { session: CountSession }): ReactElement {
  const { t } = useTranslation();
  const listQuery = useCountListQuery(session);
  const openAddItem = useOpenAddItem(listQuery);
  const isWritable = !isReadOnly(session);
  return (
    <>
      <SessionHeader
        session={session}
        action={isWritable && <IconButton icon="plus" label={t('countList.newItem')} onPress={openAddItem} />}
      />
      <View style={styles.controls}>
        <SearchRow listQuery={listQuery} />
        <ListFilters session={session} listQuery={listQuery} />
        {!isWritable && <Notice icon="archive" text={t('countList.archived')} />}
      </View>
      <ItemList session={session} listQuery={listQuery} />
      {isWritable && <ScanButton />}
    </>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACING.sm, paddingBottom: SPACING.sm } });
