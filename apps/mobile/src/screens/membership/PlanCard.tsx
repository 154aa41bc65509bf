import type { Plan } from '@app/core/membership/storeClient';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII } from '../../theme/theme';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { describePlan } from './describePlan';

interface PlanCardProps {
  readonly plan: Plan;
  readonly isSelected: boolean;
  readonly onSelect: () => void;
}

export function PlanCard({ plan, isSelected, onSelect }: PlanCardProps): ReactElement {
  const styles = useStyles();
  const { name, price, summary } = describePlan(plan);
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${price}, ${summary}`}
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'accent' : 'secondaryText'}
      />
      <View style={styles.texts}>
        <View style={styles.description}>
          <AppText>{name}</AppText>
          <AppText variant="caption" color="secondaryText">
            {summary}
          </AppText>
        </View>
        {/* App Review requires the billed amount to be more prominent than the trial. */}
        <AppText variant="headline">{price}</AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.accentBackground },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  description: { flexGrow: 1, flexShrink: 1, gap: 2 },
}));
