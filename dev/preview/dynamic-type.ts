import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

/** A CSS variable, because nested text inherits the limit of its parent, as on iOS. */
export const SCALE_VARIABLE = '--font-scale';

type ForwardRefComponent = {
  render(props: TextProps, ref: unknown): ReactNode;
};

function getScaleLimit(props: TextProps): number | null | undefined {
  return props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
}

function scaleLength(length: number | undefined): string | undefined {
  if (length === undefined) return undefined;
  return `calc(${length}px * var(${SCALE_VARIABLE}))`;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const limit = getScaleLimit(props);
  const scaledStyle: object = {
    [SCALE_VARIABLE]: limit ? String(Math.min(fontScale, limit)) : undefined,
    fontSize: scaleLength(fontSize),
    lineHeight: scaleLength(lineHeight),
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** react-native-web ignores the font scaling props and reports a `fontScale` of 1. Call this before the first render. */
export function simulateDynamicType(fontScale: number): void {
  if (fontScale === 1) return;

  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });

  document.body.style.setProperty(SCALE_VARIABLE, String(fontScale));
  const components = [Text, TextInput] as unknown as ForwardRefComponent[];
  for (const component of components) {
    const { render } = component;
    component.render = (props, ref) =>
      render(scaleTextProps(props, fontScale), ref);
  }
}
