import type { Trend } from '@creator-planner/core/api/trends';
import { PLATFORM_NAMES } from '@creator-planner/core/platforms';
import { getIsoDate } from '@creator-planner/core/time/calendar';
import { formatAge, formatDay } from '@creator-planner/core/time/dateText';
import { usesViewCount } from '@creator-planner/core/trends/evidence';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileText from 'lucide-react-native/icons/file-text';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';

import { SOURCE_NAMES } from '../../components/trends/trendText.ts';
import { useNow } from '../../data/useNow.ts';
import { useSharing } from '../../data/useSharing.ts';
import { Icon, type IconSource } from '../../ui/Icon.tsx';
import { ListRow, RowGroup } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';

interface SourceLink {
  icon: IconSource;
  label: string;
  url: string;
}

const YOUTUBE_TERMS_LINK: SourceLink = {
  icon: FileText,
  label: 'YouTube’s Terms of Service',
  url: 'https://www.youtube.com/t/terms',
};

function listSourceLinks({ exampleUrl, platform, source }: Trend): SourceLink[] {
  const links: SourceLink[] = [];
  if (exampleUrl?.startsWith('https://')) {
    links.push({
      icon: platform,
      label: `See an example on ${PLATFORM_NAMES[platform]}`,
      url: exampleUrl,
    });
  }
  if (source === 'youtube') links.push(YOUTUBE_TERMS_LINK);
  return links;
}

export function TrendSourceDetails({ trend }: { trend: Trend }): ReactNode {
  const now = useNow();
  const { openUrl } = useSharing();

  const links = listSourceLinks(trend);
  const expiryDate = getIsoDate(DateTime.fromISO(trend.expiresAt, { zone: now.zone }));
  const figureExplanation = usesViewCount(trend)
    ? 'These figures are YouTube’s own.'
    : 'Momentum is our own measure, from 0 to 100.';

  return (
    <>
      {links.length > 0 && (
        <RowGroup>
          {links.map(({ url, ...link }) => (
            <ListRow
              key={link.label}
              {...link}
              role="link"
              accessory={<Icon source={ArrowUpRight} size={18} color="textSecondary" />}
              onPress={() => openUrl(url)}
            />
          ))}
        </RowGroup>
      )}

      <Text variant="caption" color="textSecondary">
        {`${SOURCE_NAMES[trend.source]} · seen ${formatAge(trend.observedAt, now)} · ends ${formatDay(expiryDate, getIsoDate(now))}\n`}
        {figureExplanation}
      </Text>
    </>
  );
}
