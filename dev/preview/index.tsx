import './base.css';
import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { useWindowDimensions } from 'react-native';
import { Phone } from './phone/Phone';

const NARROWEST_PAGE = 820;

const DemoPage = lazy(async () => ({
  default: (await import('./page/DemoPage')).DemoPage,
}));

function Preview() {
  const { width } = useWindowDimensions();
  return location.pathname === '/' && width >= NARROWEST_PAGE ? (
    <DemoPage />
  ) : (
    <Phone />
  );
}

registerRootComponent(Preview);
