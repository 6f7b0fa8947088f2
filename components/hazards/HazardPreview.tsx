import { LargePhoto } from '@/components/media/LargePhoto';
import { PhotoFrame } from '@/components/media/PhotoFrame';
import { Notice } from '@/components/ui/Notice';
import { Rows } from '@/components/ui/Rows';
import { Section } from '@/components/ui/Section';
import type { HazardForm } from '@/hooks/hazards/use-hazard-form';
import { useNow } from '@/hooks/use-now';
import { NoticeCard } from './NoticeCard';
import { ProviderRow } from './ProviderRow';

export function HazardPreview({ report, names }: NonNullable<HazardForm['preview']>) {
  const { now } = useNow();
  const [photo] = report.photos;
  return (
    <>
      {names.length > 0 ? (
        <Notice
          title={`Your description names ${names.join(', ')}`}
          detail="Edit it unless these providers need to know."
        />
      ) : (
        <Notice
          tone="waiting"
          icon="export-variant"
          title="This leaves your organisation"
          detail="Providers get exactly what is below. It cannot be recalled."
        />
      )}
      <Section title="To" />
      <Rows>
        {report.providerIds.map((id) => (
          <ProviderRow key={id} providerId={id} />
        ))}
      </Rows>
      <Section title="Message" />
      <NoticeCard hazard={{ ...report, ...report.position, createdAt: +now }}>
        {photo && (
          <PhotoFrame accessible role="img" aria-label="The attached photo">
            <LargePhoto photoKey={photo.key} upTo="preview" fit="contain" />
          </PhotoFrame>
        )}
      </NoticeCard>
    </>
  );
}
