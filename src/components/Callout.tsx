import type { ReactElement, ReactNode } from 'react';
import { getErrorMessage } from '@/api/errorMessage';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getTint, radii, space, usePalette, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';

interface CalloutProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  /** Compact buttons under the message. */
  children?: ReactNode;
}

/** A tinted note in the flow of a page. */
export function Callout({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: CalloutProps): ReactElement {
  const palette = usePalette();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <Column
      role={isAlert ? 'alert' : undefined}
      gap={space.x3}
      style={{
        backgroundColor: getTint(palette[tone]),
        borderRadius: radii.bubble,
        padding: space.x4,
      }}
    >
      <Row gap={space.x3} align="flex-start">
        <Icon name={icon} tone={tone} />
        <Column fills gap={2}>
          {title !== undefined && <AppText variant="smallStrong">{title}</AppText>}
          <AppText variant="small" tone="textMuted">
            {message}
          </AppText>
        </Column>
      </Row>
      {children ? (
        <Row gap={space.x2} wraps>
          {children}
        </Row>
      ) : null}
    </Column>
  );
}

/** Renders nothing while `error` is null or undefined. */
export function ErrorCallout({ error }: { error: unknown }): ReactElement | null {
  return error ? (
    <Callout icon="alert-circle" tone="danger" message={getErrorMessage(error)} />
  ) : null;
}
