const TOUCH = { hasTouch: true, isMobile: true };

export const PHONE = { ...TOUCH, viewport: { width: 390, height: 844 } };
export const SMALL_PHONE = { ...TOUCH, viewport: { width: 320, height: 568 } };
export const TABLET = { ...TOUCH, viewport: { width: 1180, height: 820 } };
