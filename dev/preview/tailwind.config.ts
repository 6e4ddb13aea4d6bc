// NativeWind reads the Tailwind configuration from the working directory.
export { default } from '@siltline/mobile/tailwind.config';
