import { useEffect, useState, type ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useTranslator } from "../hooks/useTranslator";
import { DisplayText } from "./AppText";

const STEP_INTERVAL_MS = 35;
/** Each step covers this share of the remaining distance, which eases the count out. */
const STEP_FRACTION = 0.25;

interface CountUpNumberProps {
  value: number;
  /** Defaults to `value`, so that only later changes are animated. */
  initialValue?: number;
  prefix?: string;
  size: number;
  color?: string;
}

export function CountUpNumber({
  value,
  initialValue = value,
  prefix = "",
  size,
  color,
}: CountUpNumberProps): ReactElement {
  const { formatNumber } = useTranslator();
  const isMotionReduced = useReducedMotion();
  const [animatedValue, setAnimatedValue] = useState(initialValue);
  const displayedValue = isMotionReduced ? value : Math.min(animatedValue, value);

  useEffect(() => {
    if (animatedValue === value) return;
    const nextValue = displayedValue + Math.ceil((value - displayedValue) * STEP_FRACTION);
    const timer = setTimeout(() => setAnimatedValue(nextValue), STEP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [animatedValue, displayedValue, value]);

  return (
    <DisplayText aria-label={prefix + formatNumber(value)} size={size} color={color}>
      {prefix + formatNumber(displayedValue)}
    </DisplayText>
  );
}
