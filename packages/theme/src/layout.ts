export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radii = { small: 8, control: 16, card: 20, dialog: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 52, largeControl: 64, tabBar: 64 } as const;

export const motion = {
  pressedScale: 0.97,
  spring: { damping: 20, stiffness: 280, mass: 0.7 },
} as const;
