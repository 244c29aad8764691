export interface Haptics {
  triggerLightImpact(): void;
}
