import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { noticeOf, type Sighted } from '@/domain/hazards/notice';
import { useAccount } from '@/hooks/use-account';

/** The notice, word for word as providers get it. Its photo is the child. */
export function NoticeCard({ hazard, children }: { hazard: Sighted; children?: ReactNode }) {
  const { subject, text } = noticeOf(hazard, useAccount().environment);
  return (
    <Card>
      <Text variant="strong">{subject}</Text>
      <Text selectable>{text}</Text>
      {children}
    </Card>
  );
}
