import type { IsoDate } from '@wayfellow/core/dates';
import { isJourneyDate, type JourneyDates } from '@wayfellow/core/weight/goal';
import type { DatedWeight } from '@wayfellow/core/weight/trend';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { PageBody } from '@/components/Page';
import { FailedWeighIns } from './FailedWeighIns';
import { ReadingOffer } from './ReadingOffer';
import { UndoDeletion } from './UndoDeletion';
import { WeighInSheet } from './WeighInSheet';

interface WeighInEditorProps {
  today: IsoDate;
  /** Oldest first. */
  entries: readonly DatedWeight[];
  /** Limits the dates to those of one journey. */
  journey?: JourneyDates;
  children(openSheet: (date: IsoDate) => void): ReactNode;
}

/** A page body with today's action pinned under it, the entry sheet, and Undo after a deletion. */
export function WeighInEditor({ children, ...sheetProps }: WeighInEditorProps): ReactElement {
  const { t } = useTranslation('weight');
  const { today, entries, journey } = sheetProps;
  const [editedDate, setEditedDate] = useState<IsoDate | null>(null);
  const [deletedEntry, setDeletedEntry] = useState<DatedWeight | null>(null);
  const hasEntry = (day: IsoDate): boolean => entries.some(({ date }) => date === day);
  const acceptsToday = !journey || isJourneyDate(journey, today);
  const canUndo = deletedEntry !== null && !hasEntry(deletedEntry.date);

  const footer = (canUndo || acceptsToday) && (
    <>
      {canUndo && <UndoDeletion entry={deletedEntry} onClose={() => setDeletedEntry(null)} />}
      {acceptsToday && (
        <Button
          label={t(hasEntry(today) ? 'weighIns.editToday' : 'weighIns.add')}
          icon={hasEntry(today) ? 'pencil' : 'add'}
          tone="private"
          onPress={() => setEditedDate(today)}
        />
      )}
    </>
  );

  return (
    <PageBody footer={footer}>
      <FailedWeighIns />
      {acceptsToday && <ReadingOffer entries={entries} />}
      {children(setEditedDate)}
      {editedDate !== null && (
        <WeighInSheet
          {...sheetProps}
          initialDate={editedDate}
          onDeleted={setDeletedEntry}
          onClose={() => setEditedDate(null)}
        />
      )}
    </PageBody>
  );
}
