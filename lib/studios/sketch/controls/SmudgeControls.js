import SettingSlider from './SettingSlider';

export default function SmudgeControls() {
  return (
    <>
      <SettingSlider label="Strength" field="smudgeStrength" min={5} />
      <SettingSlider label="Size" field="smudgeSize" isSize />
    </>
  );
}
