import { Badge, Card, Text } from '@/components/common';
import { EVIDENCE_WORDS } from '@/config/painWords';
import { linkPattern } from '@/services/pain/links';
import { placeKey } from '@/services/pain/places';
import type { DetectedLink } from '@/types/link';

export function LinkCards({ links }: { links: DetectedLink[] }) {
  const pattern = linkPattern(links);
  if (links.length === 0) {
    return (
      <Card strip={{ tint: 'neutral', icon: 'link-variant-off', label: 'No link found' }}>
        <Text>
          We know of no link between these places. Your programme will work on each one.
        </Text>
      </Card>
    );
  }
  return (
    <>
      {pattern && (
        <Card strip={{ tint: 'info', icon: 'vector-polyline', label: 'One pattern' }}>
          <Text variant="section" heading={2}>
            {pattern.title}
          </Text>
          <Text>{pattern.sentence}</Text>
        </Card>
      )}
      {links.map((link) => (
        <Card
          key={placeKey(link.from) + placeKey(link.to)}
          strip={{ tint: 'info', icon: 'link-variant', label: 'Possible link' }}
        >
          <Text variant="section" heading={2}>
            {link.title}
          </Text>
          <Text>{link.reason}</Text>
          <Badge tint="neutral" label={EVIDENCE_WORDS[link.evidence]} />
        </Card>
      ))}
    </>
  );
}
