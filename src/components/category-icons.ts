import Baby from 'lucide-react-native/icons/baby';
import Banknote from 'lucide-react-native/icons/banknote';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building2 from 'lucide-react-native/icons/building-2';
import Bus from 'lucide-react-native/icons/bus';
import Car from 'lucide-react-native/icons/car';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleParking from 'lucide-react-native/icons/circle-parking';
import Cloud from 'lucide-react-native/icons/cloud';
import Coffee from 'lucide-react-native/icons/coffee';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Droplets from 'lucide-react-native/icons/droplets';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Film from 'lucide-react-native/icons/film';
import Flame from 'lucide-react-native/icons/flame';
import Fuel from 'lucide-react-native/icons/fuel';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hammer from 'lucide-react-native/icons/hammer';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Laptop from 'lucide-react-native/icons/laptop';
import Music from 'lucide-react-native/icons/music';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Package from 'lucide-react-native/icons/package';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Percent from 'lucide-react-native/icons/percent';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Pill from 'lucide-react-native/icons/pill';
import Plane from 'lucide-react-native/icons/plane';
import Receipt from 'lucide-react-native/icons/receipt';
import Repeat from 'lucide-react-native/icons/repeat';
import Scissors from 'lucide-react-native/icons/scissors';
import Shield from 'lucide-react-native/icons/shield';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sofa from 'lucide-react-native/icons/sofa';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Tag from 'lucide-react-native/icons/tag';
import Ticket from 'lucide-react-native/icons/ticket';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trash from 'lucide-react-native/icons/trash';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Tv from 'lucide-react-native/icons/tv';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';
import Wifi from 'lucide-react-native/icons/wifi';
import Wine from 'lucide-react-native/icons/wine';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import type { IconComponent } from './icon';

type CategoryIcon = {
  /** Stored in `Category.icon`: a key is never renamed. */
  key: string;
  /** Read by VoiceOver in the icon picker. */
  label: string;
  icon: IconComponent;
};

/** In picker order, with related icons adjacent. */
export const CATEGORY_ICONS: readonly CategoryIcon[] = [
  { key: 'house', label: 'House', icon: House },
  { key: 'building-2', label: 'Building', icon: Building2 },
  { key: 'key-round', label: 'Key', icon: KeyRound },
  { key: 'sofa', label: 'Sofa', icon: Sofa },
  { key: 'wrench', label: 'Wrench', icon: Wrench },
  { key: 'hammer', label: 'Hammer', icon: Hammer },
  { key: 'zap', label: 'Electricity', icon: Zap },
  { key: 'droplets', label: 'Water', icon: Droplets },
  { key: 'flame', label: 'Flame', icon: Flame },
  { key: 'wifi', label: 'Wi-Fi', icon: Wifi },
  { key: 'smartphone', label: 'Phone', icon: Smartphone },
  { key: 'trash', label: 'Trash', icon: Trash },
  { key: 'shopping-basket', label: 'Basket', icon: ShoppingBasket },
  { key: 'shopping-cart', label: 'Cart', icon: ShoppingCart },
  { key: 'utensils', label: 'Cutlery', icon: Utensils },
  { key: 'coffee', label: 'Coffee', icon: Coffee },
  { key: 'wine', label: 'Wine', icon: Wine },
  { key: 'car', label: 'Car', icon: Car },
  { key: 'fuel', label: 'Fuel', icon: Fuel },
  { key: 'bus', label: 'Bus', icon: Bus },
  { key: 'train-front', label: 'Train', icon: TrainFront },
  { key: 'bike', label: 'Bike', icon: Bike },
  { key: 'circle-parking', label: 'Parking', icon: CircleParking },
  { key: 'plane', label: 'Plane', icon: Plane },
  { key: 'tree-palm', label: 'Palm tree', icon: TreePalm },
  { key: 'shopping-bag', label: 'Shopping bag', icon: ShoppingBag },
  { key: 'shirt', label: 'Shirt', icon: Shirt },
  { key: 'laptop', label: 'Laptop', icon: Laptop },
  { key: 'gift', label: 'Gift', icon: Gift },
  { key: 'package', label: 'Package', icon: Package },
  { key: 'tv', label: 'TV', icon: Tv },
  { key: 'music', label: 'Music', icon: Music },
  { key: 'gamepad-2', label: 'Games', icon: Gamepad2 },
  { key: 'film', label: 'Film', icon: Film },
  { key: 'ticket', label: 'Ticket', icon: Ticket },
  { key: 'newspaper', label: 'Newspaper', icon: Newspaper },
  { key: 'cloud', label: 'Cloud', icon: Cloud },
  { key: 'repeat', label: 'Repeat', icon: Repeat },
  { key: 'heart-pulse', label: 'Heart', icon: HeartPulse },
  { key: 'stethoscope', label: 'Stethoscope', icon: Stethoscope },
  { key: 'pill', label: 'Pill', icon: Pill },
  { key: 'dumbbell', label: 'Dumbbell', icon: Dumbbell },
  { key: 'scissors', label: 'Scissors', icon: Scissors },
  { key: 'sparkles', label: 'Sparkles', icon: Sparkles },
  { key: 'graduation-cap', label: 'Graduation cap', icon: GraduationCap },
  { key: 'book-open', label: 'Book', icon: BookOpen },
  { key: 'baby', label: 'Baby', icon: Baby },
  { key: 'users', label: 'People', icon: Users },
  { key: 'paw-print', label: 'Paw', icon: PawPrint },
  { key: 'sprout', label: 'Plant', icon: Sprout },
  { key: 'shield', label: 'Shield', icon: Shield },
  { key: 'umbrella', label: 'Umbrella', icon: Umbrella },
  { key: 'landmark', label: 'Bank', icon: Landmark },
  { key: 'credit-card', label: 'Credit card', icon: CreditCard },
  { key: 'receipt', label: 'Receipt', icon: Receipt },
  { key: 'percent', label: 'Percent', icon: Percent },
  { key: 'hand-heart', label: 'Giving', icon: HandHeart },
  { key: 'briefcase', label: 'Briefcase', icon: Briefcase },
  { key: 'banknote', label: 'Banknote', icon: Banknote },
  { key: 'wallet', label: 'Wallet', icon: Wallet },
  { key: 'piggy-bank', label: 'Piggy bank', icon: PiggyBank },
  { key: 'hand-coins', label: 'Coins', icon: HandCoins },
  { key: 'trending-up', label: 'Growth', icon: TrendingUp },
  { key: 'tag', label: 'Tag', icon: Tag },
  { key: 'circle-dashed', label: 'Circle', icon: CircleDashed },
];

const iconByKey = new Map(CATEGORY_ICONS.map(({ key, icon }) => [key, icon]));

/** An unknown `key`, such as one synced from a newer version, gets the tag icon. */
export function getCategoryIcon(key: string): IconComponent {
  return iconByKey.get(key) ?? Tag;
}
