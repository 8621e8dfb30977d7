import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text } from '../../components/index.js';
import { createThemedStyles, useScreenSize } from '../../theme/index.js';

export function PlanOption({ product, isSelected, disabled, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShort } = useScreenSize();
  const name = t(`paywall.planNames.${product.period}`);
  const period = t(`paywall.periods.${product.period}`);
  const trial = product.trialDays > 0 && t('paywall.trial', { days: product.trialDays });
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      label={[name, `${product.price} ${period}`, trial].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={onSelect}
      style={[styles.option, isShort && styles.shortOption, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'primary' : 'onSurfaceVariant'}
      />
      <View style={styles.name}>
        <Text variant="subtitle">{name}</Text>
        {trial && (
          <Text variant="detail" size={14} color="onSurfaceVariant">
            {trial}
          </Text>
        )}
      </View>
      <View style={styles.price}>
        <Text variant="figure" size={isShort ? 23 : 28}>
          {product.price}
        </Text>
        <Text variant="detail" size={14} color="onSurfaceVariant">
          {period}
        </Text>
      </View>
    </Card>
  );
}

export function PlanPlaceholder() {
  const styles = useStyles();
  const { isShort } = useScreenSize();
  return (
    <Card aria-hidden style={[styles.option, isShort && styles.shortOption]}>
      <Icon name="circle" color="outlineVariant" />
      <View style={styles.placeholderName} />
      <View style={styles.placeholderPrice} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 78,
    paddingVertical: 6,
    paddingHorizontal: 16,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  shortOption: { minHeight: 56 },
  selected: { borderColor: colors.primary },
  name: { flexGrow: 1 },
  price: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: 4,
  },
  placeholderName: {
    width: 84,
    height: 14,
    marginRight: 'auto',
    borderRadius: 7,
    backgroundColor: colors.outlineVariant,
  },
  placeholderPrice: {
    width: 96,
    height: 22,
    borderRadius: 8,
    backgroundColor: colors.outlineVariant,
  },
}));
