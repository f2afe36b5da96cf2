import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {SafeAreaView} from 'react-native-safe-area-context';

import {convertColor, formatHexColor, resolveColor} from '../../color';
import {useApp, useSettings} from '../../stores';
import Button from '../Button';
import IconButton from '../IconButton';
import Row from '../Row';
import Section from '../Section';
import SegmentedControl from '../SegmentedControl';
import SliderField from '../SliderField';
import {CORNER_RADIUS, useColors, useIsTablet} from '../theme';
import {useBackHandler} from '../use-back-handler';
import ChannelSliders from './ChannelSliders';
import ColorChips from './ColorChips';
import HexInput from './HexInput';
import PrintWarning from './PrintWarning';
import {COLOR_MODELS} from './color-models';

const RECENT_COLOR_COUNT = 5;
const MODEL_OPTIONS = Object.keys(COLOR_MODELS).map((name) => ({
  value: name,
  label: name,
}));

const styles = {
  backdrop: {alignItems: 'center', justifyContent: 'center'},
  picker: {flex: 1, width: '100%'},
  tabletPicker: {maxWidth: 420, maxHeight: 760, borderRadius: CORNER_RADIUS},
  content: {flexGrow: 1, padding: 16, paddingBottom: 0, gap: 12},
  comparison: {
    flexGrow: 1,
    minHeight: 64,
    flexDirection: 'row',
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
  initialColor: {flex: 2},
  currentColor: {flex: 5},
  hexRow: {borderBottomWidth: 1},
  actions: {justifyContent: 'flex-end', gap: 16, padding: 16},
};

/**
 * A modal color picker that is open while it is mounted. `color` can be a swatch reference.
 * `onAddSwatch(color)` returns a reference to a new swatch; without it, no swatches are offered.
 * `warnsForPrint` flags colors that the press cannot print. `onSample()` resolves to a color from
 * the canvas or to null, and the picker is hidden meanwhile.
 */
export default function ColorPicker({
  color: initialColor,
  swatches,
  colorTransforms,
  hasAlpha,
  warnsForPrint,
  onAddSwatch,
  onSample,
  onConfirm,
  onCancel,
}) {
  const colors = useColors();
  const isTablet = useIsTablet();
  const {settingsStore} = useApp();
  const recentColors = useSettings((settings) => settings.recentColors);
  const [isSampling, setIsSampling] = useState(false);
  useBackHandler(onCancel);

  const convertTo = (space, color) =>
    convertColor(resolveColor(color, swatches), space, colorTransforms);
  const getHex = (color) => formatHexColor(convertTo('rgb', color));
  // The channel values are state of their own, so that a hue survives a saturation of 0.
  const createState = (modelName, color) => ({
    modelName,
    color,
    values: COLOR_MODELS[modelName].getValues(
      convertTo(COLOR_MODELS[modelName].space, color),
    ),
  });
  const [state, setState] = useState(() =>
    createState(
      resolveColor(initialColor, swatches).space === 'cmyk' ? 'CMYK' : 'HEX',
      initialColor,
    ),
  );
  const {modelName, color, values} = state;
  const model = COLOR_MODELS[modelName];
  const selectColor = (selectedColor) =>
    setState(createState(modelName, {...selectedColor, alpha: color.alpha}));
  const changeValues = (nextValues) =>
    setState({
      modelName,
      values: nextValues,
      color: {...model.createColor(nextValues), alpha: color.alpha},
    });
  const changeOpacity = (percent) =>
    setState({...state, color: {...color, alpha: percent / 100}});

  const changeTint = (percent) => selectColor({...color, tint: percent / 100});

  async function sampleColor() {
    setIsSampling(true);
    const sampledColor = await onSample();
    setIsSampling(false);
    if (sampledColor) selectColor(sampledColor);
  }

  function confirmColor() {
    const recentColor = {...resolveColor(color, swatches), alpha: 1};
    const otherColors = recentColors.filter(
      (other) => getHex(other) !== getHex(recentColor),
    );
    settingsStore.setState({
      recentColors: [recentColor, ...otherColors].slice(0, RECENT_COLOR_COUNT),
    });
    onConfirm(color);
  }

  const recentChips = recentColors.map((recent) => ({
    key: recent.components.join(),
    label: getHex(recent),
    hex: getHex(recent),
    color: recent,
  }));
  const swatchChips = [...swatches.values()].map((swatch) => ({
    key: swatch.id,
    label: swatch.name,
    hex: getHex(swatch.color),
    color: {swatchId: swatch.id, tint: 1, alpha: 1},
    isSelected: swatch.id === color.swatchId,
  }));
  if (isSampling) return null;
  return (
    <Portal>
      <SafeAreaView
        aria-modal
        style={[
          StyleSheet.absoluteFill,
          styles.backdrop,
          {backgroundColor: isTablet ? colors.backdrop : colors.panel},
        ]}>
        <View
          style={[
            styles.picker,
            isTablet && styles.tabletPicker,
            {backgroundColor: colors.panel},
          ]}>
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled">
            <View style={styles.comparison}>
              <View
                style={[
                  styles.initialColor,
                  {
                    backgroundColor: getHex(initialColor),
                    opacity: initialColor.alpha,
                  },
                ]}
              />
              <View
                style={[
                  styles.currentColor,
                  {backgroundColor: getHex(color), opacity: color.alpha},
                ]}
              />
            </View>
            <Row style={[styles.hexRow, {borderColor: colors.divider}]}>
              <HexInput hex={getHex(color)} onChange={selectColor} />
              <IconButton
                icon="eyedropper"
                label="Pick from canvas"
                onPress={sampleColor}
              />
            </Row>
            {warnsForPrint && (
              <PrintWarning
                color={resolveColor(color, swatches)}
                isSpot={swatches.get(color.swatchId)?.isSpot}
                colorTransforms={colorTransforms}
                getHex={getHex}
                onSelect={(printableColor) =>
                  setState(createState('CMYK', printableColor))
                }
              />
            )}
            <SegmentedControl
              value={modelName}
              options={MODEL_OPTIONS}
              onChange={(name) => setState(createState(name, color))}
            />
            <ChannelSliders
              model={model}
              values={values}
              showsValues={modelName !== 'HEX'}
              getHex={getHex}
              onChange={changeValues}
            />
            {color.swatchId && (
              <SliderField
                label="Tint"
                unit="%"
                min={0}
                max={100}
                value={color.tint * 100}
                onPreview={changeTint}
                onCommit={changeTint}
              />
            )}
            {hasAlpha && (
              <SliderField
                label="Color opacity"
                unit="%"
                min={0}
                max={100}
                value={color.alpha * 100}
                onPreview={changeOpacity}
                onCommit={changeOpacity}
              />
            )}
            <Section title="Recent">
              <ColorChips chips={recentChips} onSelect={selectColor} />
            </Section>
            {onAddSwatch && (
              <Section title="Document swatches">
                <ColorChips chips={swatchChips} onSelect={selectColor}>
                  <Button
                    label="Add swatch"
                    icon="plus"
                    variant="flat"
                    disabled={Boolean(color.swatchId)}
                    onPress={() =>
                      setState({
                        ...state,
                        color: {...onAddSwatch(color), alpha: color.alpha},
                      })
                    }
                  />
                </ColorChips>
              </Section>
            )}
          </ScrollView>
          <Row style={styles.actions}>
            <Button label="Cancel" onPress={onCancel} />
            <Button label="Done" variant="primary" onPress={confirmColor} />
          </Row>
        </View>
      </SafeAreaView>
    </Portal>
  );
}
