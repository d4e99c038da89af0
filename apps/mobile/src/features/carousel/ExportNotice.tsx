import { formatCount } from '@creator-planner/core/text/numberText';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ComponentProps, ReactNode } from 'react';

import { useServices } from '../../services/ServicesContext.ts';
import { Banner } from '../../ui/Banner.tsx';
import { useAnnouncement } from '../../ui/useAnnouncement.ts';

import type { ExportState } from './useCarouselExport.ts';

function AnnouncedBanner(props: ComponentProps<typeof Banner>): ReactNode {
  useAnnouncement(props.message);
  return <Banner {...props} />;
}

/** The outcome of the last export. */
export function ExportNotice({
  state,
  slideCount,
}: {
  state: ExportState;
  slideCount: number;
}): ReactNode {
  const { sharing } = useServices();

  switch (state.status) {
    case 'saved': {
      const orderNote = slideCount > 1 ? ' The cover is your newest photo.' : '';
      const message = `Saved ${formatCount(slideCount, 'slide')} to Photos.${orderNote}`;
      return <AnnouncedBanner icon={CircleCheck} tint="success" message={message} />;
    }
    case 'denied':
      return (
        <AnnouncedBanner
          icon={ImageOff}
          message="To save slides, allow Creator Planner to add photos."
          action={{ label: 'Settings', onPress: () => void sharing.openSystemSettings() }}
        />
      );
    case 'saveFailed': {
      const message =
        state.savedCount === 0
          ? 'Couldn’t save your slides. Check your phone’s storage and try again.'
          : `Only ${state.savedCount} of ${slideCount} slides saved. Try again to save the rest.`;
      return <AnnouncedBanner icon={CircleAlert} tint="danger" message={message} />;
    }
    case 'pdfFailed':
      return (
        <AnnouncedBanner
          icon={CircleAlert}
          tint="danger"
          message="Couldn’t share the PDF. Try again."
        />
      );
    default:
      return null;
  }
}
