import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui/banner';
import { RowGroup } from '../../components/ui/row-group';
import { Section } from '../../components/ui/section';
import { Skeleton } from '../../components/ui/skeleton';
import { useFeedbackItemsQuery } from '../../data/feedback/feedback-hooks';
import { FeedbackItemSheet } from './feedback-item-sheet';
import { FeedbackRow } from './feedback-row';

const SKELETON_BLOCKS = [{ height: 24, width: '40%' }, { height: 78 }] as const;

/** Renders nothing without items, because the form above it is the next action. */
export function FeedbackList(): ReactElement | null {
  const { t } = useTranslation();
  const itemsQuery = useFeedbackItemsQuery();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openItem(id: string): void {
    setSelectedId(id);
    setIsSheetOpen(true);
  }

  if (itemsQuery.isPending) return <Skeleton blocks={SKELETON_BLOCKS} />;
  if (itemsQuery.isError) {
    return (
      <Banner
        colorRole="error"
        icon={TriangleAlert}
        title={t('feedback.loadFailed')}
        action={{ label: t('common.retry'), onPress: itemsQuery.refetch }}
      />
    );
  }
  if (itemsQuery.data.length === 0) return null;

  const selectedItem = itemsQuery.data.find((item) => item.id === selectedId);
  return (
    <Section title={t('feedback.listTitle')}>
      <RowGroup>
        {itemsQuery.data.map((item) => (
          <FeedbackRow key={item.id} item={item} onPress={() => openItem(item.id)} />
        ))}
      </RowGroup>
      {selectedItem && (
        <FeedbackItemSheet
          item={selectedItem}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
