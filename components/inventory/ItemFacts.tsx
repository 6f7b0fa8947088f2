import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { Rows } from '@/components/ui/Rows';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { SPACE } from '@/constants/theme';
import { describeAges, describeField, FIELD_LABELS, NOT_KNOWN, type FieldName } from '@/domain/inventory/facts';
import type { InventoryItem } from '@/domain/records/shelter';
import { useFormat } from '@/hooks/use-format';

const FITS_A_TITLE = 36;

function Fact({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  const known = value !== NOT_KNOWN;
  return (
    <Inline accessible gap="medium" style={styles.fact}>
      <Icon name={icon} colour={known ? 'primary' : 'muted'} />
      <Text style={styles.label}>{label}</Text>
      <Text selectable variant={known ? 'strong' : 'body'} colour={known ? 'ink' : 'muted'} style={styles.value}>
        {value}
      </Text>
    </Inline>
  );
}

export function ItemFacts({ item }: { item: InventoryItem }) {
  const { clock } = useFormat();
  const fact = (name: FieldName, icon: IconName) => (
    <Fact icon={icon} label={FIELD_LABELS[name]} value={describeField(item, name, clock)} />
  );
  return (
    <>
      <Section title="Good to know" />
      <Rows>
        {item.name.length > FITS_A_TITLE && fact('name', 'home-outline')}
        {!item.confidential && fact('address', 'map-marker-outline')}
        {fact('phone', 'phone-outline')}
        {fact('lastIntake', 'clock-outline')}
        {fact('serves', 'account-group-outline')}
        <Fact icon="cake-variant-outline" label="Ages" value={describeAges(item)} />
        {fact('pets', 'paw')}
        {fact('couples', 'account-heart-outline')}
        {fact('stepFree', 'wheelchair-accessibility')}
        {fact('idRequired', 'card-account-details-outline')}
      </Rows>
    </>
  );
}

const styles = StyleSheet.create({
  fact: { paddingHorizontal: SPACE.large, paddingVertical: SPACE.medium },
  label: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});
