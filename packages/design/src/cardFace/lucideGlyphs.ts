import Anchor from 'lucide-react-native/icons/anchor';
import Baby from 'lucide-react-native/icons/baby';
import Bird from 'lucide-react-native/icons/bird';
import Book from 'lucide-react-native/icons/book';
import ChessKing from 'lucide-react-native/icons/chess-king';
import ChessKnight from 'lucide-react-native/icons/chess-knight';
import ChessPawn from 'lucide-react-native/icons/chess-pawn';
import ChessQueen from 'lucide-react-native/icons/chess-queen';
import ChessRook from 'lucide-react-native/icons/chess-rook';
import Church from 'lucide-react-native/icons/church';
import Cloud from 'lucide-react-native/icons/cloud';
import Clover from 'lucide-react-native/icons/clover';
import Cross from 'lucide-react-native/icons/cross';
import Crown from 'lucide-react-native/icons/crown';
import Dog from 'lucide-react-native/icons/dog';
import Droplets from 'lucide-react-native/icons/droplets';
import Earth from 'lucide-react-native/icons/earth';
import Fence from 'lucide-react-native/icons/fence';
import Fish from 'lucide-react-native/icons/fish';
import FlameKindling from 'lucide-react-native/icons/flame-kindling';
import Flower from 'lucide-react-native/icons/flower';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import House from 'lucide-react-native/icons/house';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lasso from 'lucide-react-native/icons/lasso';
import Leaf from 'lucide-react-native/icons/leaf';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import Mars from 'lucide-react-native/icons/mars';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Mountain from 'lucide-react-native/icons/mountain';
import Origami from 'lucide-react-native/icons/origami';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Rat from 'lucide-react-native/icons/rat';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Scale from 'lucide-react-native/icons/scale';
import Scroll from 'lucide-react-native/icons/scroll';
import ShipWheel from 'lucide-react-native/icons/ship-wheel';
import Signpost from 'lucide-react-native/icons/signpost';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import Venus from 'lucide-react-native/icons/venus';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';

export const lucideGlyphs = {
  anchor: Anchor,
  baby: Baby,
  bird: Bird,
  book: Book,
  'chess-king': ChessKing,
  'chess-knight': ChessKnight,
  'chess-pawn': ChessPawn,
  'chess-queen': ChessQueen,
  'chess-rook': ChessRook,
  church: Church,
  cloud: Cloud,
  clover: Clover,
  cross: Cross,
  crown: Crown,
  dog: Dog,
  droplets: Droplets,
  earth: Earth,
  fence: Fence,
  fish: Fish,
  'flame-kindling': FlameKindling,
  flower: Flower,
  'flower-2': Flower2,
  footprints: Footprints,
  heart: Heart,
  'heart-handshake': HeartHandshake,
  hourglass: Hourglass,
  house: House,
  infinity: InfinityIcon,
  'key-round': KeyRound,
  lasso: Lasso,
  leaf: Leaf,
  link: Link,
  mail: Mail,
  mars: Mars,
  megaphone: Megaphone,
  moon: Moon,
  'moon-star': MoonStar,
  mountain: Mountain,
  origami: Origami,
  'paw-print': PawPrint,
  rat: Rat,
  sailboat: Sailboat,
  scale: Scale,
  scroll: Scroll,
  'ship-wheel': ShipWheel,
  signpost: Signpost,
  'tree-deciduous': TreeDeciduous,
  venus: Venus,
  'wand-sparkles': WandSparkles,
};
