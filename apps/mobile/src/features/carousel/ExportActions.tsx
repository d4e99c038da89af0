import { buildFullPostText } from '@creator-planner/core/drafts/postText';
import type { DraftContent } from '@creator-planner/core/records/draft';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { useSharing } from '../../data/useSharing.ts';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout.ts';

import { ExportProgress } from './ExportProgress.tsx';
import type { CarouselExport } from './useCarouselExport.ts';

interface ExportActionsProps {
  draft: DraftContent;
  carouselExport: CarouselExport;
  isDisabled: boolean;
}

export function ExportActions({
  draft,
  carouselExport,
  isDisabled,
}: ExportActionsProps): ReactNode {
  const navigation = useNavigation();
  const { copyText } = useSharing();
  const isCompact = useIsCompactLayout();
  const { state, saveImages, sharePdf } = carouselExport;

  if (state.status === 'capturing' || state.status === 'saving') {
    return <ExportProgress {...state} slideCount={draft.slides.length} />;
  }

  if (state.status === 'saved') {
    const caption = buildFullPostText(draft);
    return (
      <ButtonRow>
        {caption !== '' && (
          <Button
            label="Copy caption"
            variant="secondary"
            icon={Copy}
            onPress={() => copyText(caption)}
          />
        )}
        <Button label="Done" shouldGrow onPress={navigation.goBack} />
      </ButtonRow>
    );
  }

  const photosAction = {
    label: 'Save to Photos',
    icon: Download,
    onPress: () => void saveImages(),
  };
  const pdfAction = { label: 'Share PDF', icon: Share, onPress: () => void sharePdf() };
  const [primaryAction, secondaryAction] =
    draft.platform === 'linkedin' ? [pdfAction, photosAction] : [photosAction, pdfAction];

  return (
    <ButtonRow>
      <Button
        label={secondaryAction.label}
        variant="secondary"
        disabled={isDisabled}
        shouldGrow={isCompact}
        onPress={secondaryAction.onPress}
      />
      <Button
        label={primaryAction.label}
        icon={isCompact ? undefined : primaryAction.icon}
        disabled={isDisabled}
        shouldGrow
        onPress={primaryAction.onPress}
      />
    </ButtonRow>
  );
}
