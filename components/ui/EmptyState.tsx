import type { IconName } from '@/constants/icons';
import { SPACE, type Tone } from '@/constants/theme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconSquare } from './IconSquare';
import { Stack } from './Layout';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The next step. */
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps) {
  return (
    <Card style={{ alignItems: 'center', paddingVertical: 28, paddingHorizontal: SPACE.gutter }}>
      <IconSquare icon={icon} tone={tone} size={60} />
      <Stack gap="hair" style={{ alignSelf: 'stretch' }}>
        <Text variant="section" centred>
          {title}
        </Text>
        {message ? (
          <Text colour="muted" centred>
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button style={{ paddingHorizontal: SPACE.gutter }} {...action} />}
    </Card>
  );
}
