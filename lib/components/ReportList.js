import {View} from 'react-native';
import {Icon} from 'react-native-paper';

import Button from './Button';
import Label from './Label';
import Row from './Row';
import {useColors} from './theme';

const MAX_LISTED_LAYER_COUNT = 30;

const styles = {
  group: {gap: 8, paddingVertical: 12, borderTopWidth: 1},
  heading: {alignItems: 'flex-start'},
  message: {flex: 1},
};

function groupByMessage(report, layers) {
  const groups = new Map();
  report.forEach(({message, layerId}) => {
    if (!groups.has(message)) groups.set(message, new Set());
    if (layers.has(layerId)) groups.get(message).add(layers.get(layerId));
  });
  return [...groups].map(([message, groupLayers]) => ({
    message,
    groupLayers: [...groupLayers],
  }));
}

/** Lists report entries by cause. `layers` is the document's Map, and each named layer is a button. */
export default function ReportList({
  report,
  layers,
  isWarning = false,
  onSelectLayer,
}) {
  const colors = useColors();
  return (
    <View>
      {groupByMessage(report, layers).map(({message, groupLayers}) => (
        <View
          key={message}
          style={[styles.group, {borderColor: colors.divider}]}>
          <Row style={styles.heading}>
            <Icon
              source={isWarning ? 'alert-outline' : 'information-outline'}
              size={18}
              color={isWarning ? colors.error : colors.primary}
            />
            <Label style={styles.message}>{message}</Label>
          </Row>
          {groupLayers.length > 0 && (
            <Row wraps>
              {groupLayers
                .slice(0, MAX_LISTED_LAYER_COUNT)
                .map(({id, name}) => (
                  <Button
                    key={id}
                    variant="flat"
                    icon="layers-outline"
                    label={name}
                    onPress={() => onSelectLayer(id)}
                  />
                ))}
              {groupLayers.length > MAX_LISTED_LAYER_COUNT && (
                <Label variant="caption">
                  and {groupLayers.length - MAX_LISTED_LAYER_COUNT} more
                </Label>
              )}
            </Row>
          )}
        </View>
      ))}
    </View>
  );
}
