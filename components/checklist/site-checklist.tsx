import { useState } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Notice } from '@/components/ui/notice';
import { ScreenBody, ScreenFooter } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Column } from '@/components/ui/stack';
import { CHECKLIST_GROUPS, CHECKLIST_ITEMS } from '@/constants/checklist-items';
import { countCheckedItems, isChecklistStale } from '@/lib/checklist';
import { useResetChecklist, useToggleChecklistItem } from '@/lib/data/mutations';
import { useChecklist, useUnits } from '@/lib/data/queries';
import { formatAge } from '@/lib/date-text';
import { useNow } from '@/lib/hooks/use-now';
import { useServices } from '@/lib/services/context';
import type { Site } from '@/lib/site';
import { formatCount } from '@/lib/text';

import { ChecklistProgress } from './checklist-progress';
import { ChecklistRow } from './checklist-row';

export function SiteChecklist({ site, onBack }: { site: Site; onBack: () => void }) {
  const { haptics } = useServices();
  const now = useNow();
  const units = useUnits();
  const checklist = useChecklist(site.id);
  const toggleChecklistItem = useToggleChecklistItem();
  const resetChecklist = useResetChecklist();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const checkedCount = countCheckedItems(checklist);
  const isStale = checklist !== undefined && isChecklistStale(checklist, now);

  const toggleItem = (itemId: string) => {
    haptics.playTick();
    toggleChecklistItem({ siteId: site.id, itemId });
  };
  const clearCheckedItems = () => {
    setIsConfirmingReset(false);
    resetChecklist(site.id);
  };

  return (
    <>
      <ScreenHeader
        title="Before dark"
        onBack={onBack}
        action={
          <Button
            variant="text"
            label="Reset"
            disabled={checkedCount === 0}
            onPress={() => setIsConfirmingReset(true)}
          />
        }
      />
      <ChecklistProgress site={site} checklist={checklist} now={now} />
      <ScreenBody>
        {isStale && (
          <Notice
            tone="warning"
            icon="history"
            title={`Ticked ${formatAge(new Date(checklist.updatedAt), now)}`}
            detail="These ticks are from an earlier evening."
          >
            <Chip label="Start fresh" onPress={clearCheckedItems} />
          </Notice>
        )}
        {CHECKLIST_GROUPS.map((group) => (
          <Column key={group.id} gap="xs">
            <AppText role="heading" variant="heading">
              {group.title}
            </AppText>
            <Column>
              {CHECKLIST_ITEMS.filter((item) => item.group === group.id).map((item) => (
                <ChecklistRow
                  key={item.id}
                  item={item}
                  signals={site}
                  units={units}
                  isChecked={checklist?.checkedItemIds.includes(item.id) ?? false}
                  onToggle={toggleItem}
                />
              ))}
            </Column>
          </Column>
        ))}
      </ScreenBody>
      {checkedCount === CHECKLIST_ITEMS.length && !isStale && (
        <ScreenFooter>
          <Notice
            tone="success"
            icon="weather-night"
            title="Ready for the night"
            detail="Everything is ticked. Sleep well."
          />
        </ScreenFooter>
      )}
      {isConfirmingReset && (
        <ConfirmDialog
          title="Reset the checklist?"
          message={`This clears ${formatCount(checkedCount, 'tick')} for ${site.name}.`}
          confirmLabel="Clear ticks"
          onConfirm={clearCheckedItems}
          onCancel={() => setIsConfirmingReset(false)}
        />
      )}
    </>
  );
}
