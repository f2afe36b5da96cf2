import {View} from 'react-native';
import {Icon} from 'react-native-paper';

import {Label, Row, Section, useColors} from '../../components';
import {AI_TOOLS} from '../../studios/ai/ai-tools';

const styles = {
  feature: {gap: 12, paddingVertical: 2},
  text: {flex: 1},
};

export default function PremiumFeatures() {
  const colors = useColors();
  return (
    <Section title="Premium includes">
      {Object.values(AI_TOOLS).map(({label, icon, description}) => (
        <Row key={label} style={styles.feature}>
          <Icon source={icon} size={24} color={colors.primary} />
          <View style={styles.text}>
            <Label variant="strong">{label}</Label>
            <Label variant="caption">{description}</Label>
          </View>
        </Row>
      ))}
      <Label variant="caption">
        Every other tool is free, with or without an account.
      </Label>
    </Section>
  );
}
