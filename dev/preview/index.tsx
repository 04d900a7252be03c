import './base.css';
import { registerRootComponent } from 'expo';
import { useWindowDimensions } from 'react-native';
import { DemoPage } from './page/DemoPage';
import { Phone } from './phone/Phone';

const NARROWEST_PAGE = 820;

function Preview() {
  const { width } = useWindowDimensions();
  return location.pathname === '/' && width >= NARROWEST_PAGE ? (
    <DemoPage />
  ) : (
    <Phone />
  );
}

registerRootComponent(Preview);
