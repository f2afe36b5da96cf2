// @flow strict-local
import {codegenNativeComponent} from 'react-native';
import type {CodegenTypes, HostComponent, ViewProps} from 'react-native';

type SamplesEvent = $ReadOnly<{values: $ReadOnlyArray<CodegenTypes.Double>}>;

type NativeProps = $ReadOnly<{
  ...ViewProps,
  onSamples?: ?CodegenTypes.DirectEventHandler<SamplesEvent>,
}>;

export default (codegenNativeComponent<NativeProps>(
  'PointerInputView',
): HostComponent<NativeProps>);
