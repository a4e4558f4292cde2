import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { groupBy } from '../../domain/groupBy';
import { countRejectedRows, ROW_ERROR_CODES, ROW_WARNING_CODES } from '../../services/import/rowIssues';
import { Notice } from '../ui/Notice';
import { SegmentedControl } from '../ui/SegmentedControl';
import { IssueGroup } from './IssueGroup';
import { getPreviewTitle, PreviewItems } from './PreviewItems';
import type { PreviewSectionProps } from './types';

/** Opens on the issues when the file has any. */
export function PreviewTabs({ preview, isExpectedHidden }: PreviewSectionProps): ReactElement {
  const { t } = useTranslation();
  const { items, issues } = preview;
  const [selectedTab, setSelectedTab] = useState<'items' | 'issues' | null>(null);
  const tab = selectedTab ?? (issues.length > 0 ? 'issues' : 'items');
  const rejectedRowCount = countRejectedRows(issues);
  const issuesLabel =
    rejectedRowCount === 0 && issues.length > 0
      ? t('importer.tabs.adjusted', { count: issues.length })
      : t('importer.tabs.errors', { count: rejectedRowCount });
  return (
    <>
      <SegmentedControl
        segments={[
          { value: 'items', label: getPreviewTitle(t, items.length) },
          { value: 'issues', label: issuesLabel },
        ]}
        selectedValue={tab}
        onSelect={setSelectedTab}
      />
      {tab === 'items' ? (
        <PreviewItems items={items} isExpectedHidden={isExpectedHidden} />
      ) : (
        <IssueGroups preview={preview} isExpectedHidden={isExpectedHidden} />
      )}
    </>
  );
}

function IssueGroups(props: PreviewSectionProps): ReactElement {
  const { t } = useTranslation();
  const issuesByCode = groupBy(props.preview.issues, ({ code }) => code);
  if (issuesByCode.size === 0) return <Notice tone="green" icon="check-circle" text={t('importer.noErrors')} />;
  return (
    <>
      {[...ROW_ERROR_CODES, ...ROW_WARNING_CODES].map((code) => {
        const issues = issuesByCode.get(code);
        return issues && <IssueGroup key={code} code={code} issues={issues} {...props} />;
      })}
    </>
  );
}
