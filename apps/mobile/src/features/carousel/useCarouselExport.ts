import { getFileStem } from '@creator-planner/core/carousel/fileName';
import { getImageSize } from '@creator-planner/core/carousel/slideFormat';
import { buildSlidesText } from '@creator-planner/core/drafts/postText';
import { useNavigation } from '@react-navigation/native';
import { type RefObject, useState } from 'react';

import type { SlideDeck } from '../../components/slides/slideDeck.ts';
import type { ImageBytes, ImageFormat } from '../../services/media.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { showToast } from '../../ui/toast.ts';

import { buildPdf } from './buildPdf.ts';
import type { SlideViews } from './OffscreenSlides.tsx';

export type ExportState =
  | { status: 'idle' | 'denied' | 'saved' | 'pdfFailed' }
  | { status: 'capturing' | 'saving'; completedCount: number }
  | { status: 'saveFailed'; savedCount: number };

export interface CarouselExport {
  state: ExportState;
  saveImages: () => Promise<void>;
  sharePdf: () => Promise<void>;
}

const IDLE_STATE: ExportState = { status: 'idle' };

export function useCarouselExport(
  deck: SlideDeck,
  slideViewsRef: RefObject<SlideViews | null>,
): CarouselExport {
  const { media, sharing, haptics, diagnostics } = useServices();
  const navigation = useNavigation();

  // A state describes one theme and text, so a change of either returns to idle.
  const deckKey = `${deck.theme.id}/${buildSlidesText(deck.slides)}`;
  const [lastRun, setLastRun] = useState({ deckKey, state: IDLE_STATE });
  const state = lastRun.deckKey === deckKey ? lastRun.state : IDLE_STATE;

  const imageSize = getImageSize(deck.format);
  const fileStem = getFileStem(deck.slides[0]?.heading ?? '');

  function setState(nextState: ExportState): void {
    setLastRun({ deckKey, state: nextState });
  }

  async function captureSlides(format: ImageFormat): Promise<ImageBytes[]> {
    const images: ImageBytes[] = [];
    for (const index of deck.slides.keys()) {
      setState({ status: 'capturing', completedCount: index });
      const view = slideViewsRef.current?.getView(index);
      if (!view) throw new Error(`The slide at index ${index} is not mounted`);
      images.push(await media.captureView(view, { ...imageSize, format }));
    }
    return images;
  }

  async function saveImages(): Promise<void> {
    // A retry skips the images that are in Photos already.
    let savedCount = state.status === 'saveFailed' ? state.savedCount : 0;
    setState({ status: 'capturing', completedCount: 0 });

    try {
      if (!(await media.requestSavePermission())) return setState({ status: 'denied' });

      const images = (await captureSlides('png')).map((bytes, index) => ({
        name: `${fileStem}-${String(index + 1).padStart(2, '0')}.png`,
        bytes,
      }));
      // Photo pickers list the newest image first, so the cover is saved last.
      for (const image of images.reverse().slice(savedCount)) {
        setState({ status: 'saving', completedCount: savedCount });
        await media.saveImage(image);
        savedCount += 1;
      }
      haptics.playFeedback('success');
      setState({ status: 'saved' });
    } catch (error) {
      diagnostics.logError(error, 'export');
      setState({ status: 'saveFailed', savedCount });
      if (!navigation.isFocused())
        showToast({ message: 'Your slides didn’t finish saving.', isError: true });
    }
  }

  async function sharePdf(): Promise<void> {
    try {
      const content = buildPdf(await captureSlides('jpg'), imageSize);
      setState(IDLE_STATE);
      await sharing.shareFile({ name: `${fileStem}.pdf`, mimeType: 'application/pdf', content });
    } catch (error) {
      diagnostics.logError(error, 'export');
      setState({ status: 'pdfFailed' });
    }
  }

  return { state, saveImages, sharePdf };
}
