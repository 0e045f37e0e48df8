import { render } from '@testing-library/react-native';
import { AppFrame } from '@/components/frame/AppFrame';

const Frame = ({ children }) => <AppFrame role="retailer">{children}</AppFrame>;

export const renderInFrame = (element) => render(element, { wrapper: Frame });
