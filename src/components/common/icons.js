// One import per icon: the package's index would add every icon to the bundle.
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Ban from 'lucide-react-native/icons/ban';
import Building2 from 'lucide-react-native/icons/building-2';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Coffee from 'lucide-react-native/icons/coffee';
import Database from 'lucide-react-native/icons/database';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Flag from 'lucide-react-native/icons/flag';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import Globe from 'lucide-react-native/icons/globe';
import Hamburger from 'lucide-react-native/icons/hamburger';
import HistoryIcon from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import Laptop from 'lucide-react-native/icons/laptop';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Mail from 'lucide-react-native/icons/mail';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import Plane from 'lucide-react-native/icons/plane';
import Plug from 'lucide-react-native/icons/plug';
import Radar from 'lucide-react-native/icons/radar';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import Utensils from 'lucide-react-native/icons/utensils';
import Wifi from 'lucide-react-native/icons/wifi';
import X from 'lucide-react-native/icons/x';

/** Spot categories and place types are keys too. */
export const ICONS = {
  airport: Plane,
  back: ArrowLeft,
  cafe: Coffee,
  calendar: CalendarX,
  chevron: ChevronRight,
  clock: Clock,
  clockAlert: ClockAlert,
  close: X,
  database: Database,
  directions: NavigationIcon,
  download: Download,
  error: CircleAlert,
  externalLink: ExternalLink,
  family_restaurant: Utensils,
  fast_food: Hamburger,
  filterOff: FunnelX,
  flag: Flag,
  forbidden: Ban,
  globe: Globe,
  history: HistoryIcon,
  info: Info,
  laptop: Laptop,
  list: List,
  locate: LocateFixed,
  locationOff: MapPinOff,
  map: MapIcon,
  mapPin: MapPin,
  municipality: Building2,
  offline: CloudOff,
  other: Store,
  outlet: Plug,
  postal_code: Mail,
  radar: Radar,
  search: Search,
  searchOff: SearchX,
  settings: Settings,
  shield: ShieldCheck,
  star: Star,
  station: TrainFront,
  store: Store,
  success: CircleCheck,
  ticket: Ticket,
  town: House,
  trash: Trash2,
  unplugged: Unplug,
  warning: TriangleAlert,
  wifi: Wifi,
};
