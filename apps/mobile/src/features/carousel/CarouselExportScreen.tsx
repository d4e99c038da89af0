import { getImageSize } from '@creator-planner/core/carousel/slideFormat';
import { PLATFORM_NAMES } from '@creator-planner/core/platforms';
import type { Draft } from '@creator-planner/core/records/draft';
import GalleryHorizontalEnd from 'lucide-react-native/icons/gallery-horizontal-end';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useMemo, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { MissingDraftScreen } from '../../components/drafts/MissingDraftScreen.tsx';
import { useSlideDeck } from '../../components/slides/slideDeck.ts';
import { useRecord } from '../../data/useRecords.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Banner } from '../../ui/Banner.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';

import { ExportActions } from './ExportActions.tsx';
import { ExportNotice } from './ExportNotice.tsx';
import { findExportBlocker } from './findExportBlocker.ts';
import { OffscreenSlides, type SlideViews } from './OffscreenSlides.tsx';
import { SlideGallery } from './SlideGallery.tsx';
import { ThemePicker } from './ThemePicker.tsx';
import { useCarouselExport } from './useCarouselExport.ts';

interface CarouselExporterProps {
  draft: Draft;
  onEditSlides: (slideIndex?: number) => void;
}

const TITLE = 'Export slides';
// Fractions of the window's height that keep the slide and the themes on one screen.
const SLIDE_HEIGHT_RATIO = 0.46;
const THUMBNAIL_HEIGHT_RATIO = 0.09;

function CarouselExporter({ draft, onEditSlides }: CarouselExporterProps): ReactNode {
  const { height } = useWindowDimensions();
  const deck = useSlideDeck(draft);
  const slideViewsRef = useRef<SlideViews>(null);
  const carouselExport = useCarouselExport(deck, slideViewsRef);
  const blocker = useMemo(() => findExportBlocker(deck), [deck]);

  const { state } = carouselExport;
  const imageSize = getImageSize(deck.format);

  const footer = (
    <>
      {blocker && (
        <Banner
          icon={TriangleAlert}
          message={blocker.message}
          action={{ label: 'Edit', onPress: () => onEditSlides(blocker.slideIndex) }}
        />
      )}
      <ExportNotice state={state} slideCount={deck.slides.length} />
      <ExportActions draft={draft} carouselExport={carouselExport} isDisabled={blocker !== null} />
    </>
  );

  return (
    <Screen footer={footer}>
      <ScreenHeader
        title={TITLE}
        subtitle={`${PLATFORM_NAMES[draft.platform]} · ${imageSize.width} × ${imageSize.height}`}
        action={{ icon: Pencil, label: 'Edit slides', onPress: () => onEditSlides() }}
      />
      <SlideGallery deck={deck} maxSlideHeight={height * SLIDE_HEIGHT_RATIO} />
      <ThemePicker
        deck={deck}
        thumbnailWidth={Math.round(height * THUMBNAIL_HEIGHT_RATIO)}
        isDisabled={state.status === 'capturing' || state.status === 'saving'}
      />
      <OffscreenSlides ref={slideViewsRef} deck={deck} />
    </Screen>
  );
}

export function CarouselExportScreen({
  route,
  navigation,
}: ScreenProps<'CarouselExport'>): ReactNode {
  const { draftId } = route.params;
  const draft = useRecord('drafts', draftId);

  function editSlides(slideIndex?: number): void {
    navigation.navigate('SlidesEditor', { draftId, slideIndex }, { pop: true });
  }

  if (!draft) return <MissingDraftScreen />;
  if (draft.slides.length > 0) return <CarouselExporter draft={draft} onEditSlides={editSlides} />;

  return (
    <Screen>
      <ScreenHeader title={TITLE} />
      <EmptyState
        icon={GalleryHorizontalEnd}
        title="No slides to export"
        message="Write a few slides and we’ll design them for you."
        action={{ label: 'Add slides', onPress: () => editSlides() }}
      />
    </Screen>
  );
}
