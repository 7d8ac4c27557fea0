/** The storage key under which the dev entry keeps the values. */
export const DEVICE_STATE_KEY = 'dev/deviceState';

/**
 * State that a real phone keeps outside the app, such as permissions and health samples. It
 * outlives an app restart: a page reload in the preview, or a second runtime in a test.
 */
export interface DeviceState {
  getValue<Value>(key: string, defaultValue: Value): Value;
  setValue(key: string, value: unknown): void;
}

export function createDeviceState(
  values: Record<string, unknown> = {},
  onChange?: (values: Record<string, unknown>) => void,
): DeviceState {
  return {
    getValue: <Value>(key: string, defaultValue: Value) =>
      key in values ? (values[key] as Value) : defaultValue,
    setValue(key, value) {
      values[key] = value;
      onChange?.(values);
    },
  };
}
