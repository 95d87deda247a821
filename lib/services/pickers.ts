export type PickerServices = Record<never, never>;
