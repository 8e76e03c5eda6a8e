import { DaisyMark } from '../../artwork/DaisyMark';
import { EmptyPicture } from '../../artwork/EmptyPicture';
import { WelcomeBouquet } from '../../artwork/WelcomeBouquet';
import { ContributionFields } from './fields/ContributionFields';
import { GaugePeriodFields } from './fields/GaugePeriodFields';
import { LabourFields } from './fields/LabourFields';
import { PricingFields } from './fields/PricingFields';
import { TaxFields } from './fields/TaxFields';
import { ShopFields } from './ShopFields';

const PICTURE_SIZE = 88;

const renderPicture = (name) => <EmptyPicture name={name} size={PICTURE_SIZE} />;

export const SETUP_STEPS = [
  { name: 'shop', Fields: ShopFields, picture: <WelcomeBouquet size={PICTURE_SIZE} /> },
  { name: 'tax', Fields: TaxFields, picture: renderPicture('purchases') },
  { name: 'pricing', Fields: PricingFields, picture: renderPicture('sales') },
  { name: 'labour', Fields: LabourFields, picture: renderPicture('compositions') },
  { name: 'contributions', Fields: ContributionFields, picture: renderPicture('costs') },
  { name: 'gauge', Fields: GaugePeriodFields, picture: <DaisyMark size={PICTURE_SIZE} /> },
];
