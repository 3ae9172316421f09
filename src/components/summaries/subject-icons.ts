import Activity from 'lucide-react-native/icons/activity';
import Baby from 'lucide-react-native/icons/baby';
import Bandage from 'lucide-react-native/icons/bandage';
import Bone from 'lucide-react-native/icons/bone';
import BookOpen from 'lucide-react-native/icons/book-open';
import Brain from 'lucide-react-native/icons/brain';
import BrainCircuit from 'lucide-react-native/icons/brain-circuit';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Dna from 'lucide-react-native/icons/dna';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Glasses from 'lucide-react-native/icons/glasses';
import Hand from 'lucide-react-native/icons/hand';
import HardHat from 'lucide-react-native/icons/hard-hat';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Microscope from 'lucide-react-native/icons/microscope';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Pill from 'lucide-react-native/icons/pill';
import Ribbon from 'lucide-react-native/icons/ribbon';
import Scale from 'lucide-react-native/icons/scale';
import TestTube from 'lucide-react-native/icons/test-tube';
import Volleyball from 'lucide-react-native/icons/volleyball';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';
import type { IconComponent } from '@/components/ui';

const ICONS_BY_SUBJECT_ID: Record<string, IconComponent> = {
  'human-anatomy': Bone,
  neuroanatomy: Brain,
  'human-physiology': Activity,
  'cells-tissues-and-biochemistry': Dna,
  'general-pathology': Microscope,
  pharmacology: Pill,
  kinesiology: PersonStanding,
  biomechanics: Footprints,
  'exercise-physiology': Flame,
  'clinical-assessment': ClipboardList,
  'therapeutic-exercise': Dumbbell,
  'electrophysical-agents': Zap,
  'manual-therapy': Hand,
  'orthopaedics-and-trauma': Bandage,
  'sports-physiotherapy': Volleyball,
  rheumatology: TestTube,
  'neurological-physiotherapy': BrainCircuit,
  'respiratory-and-intensive-care': Wind,
  'cardiovascular-physiotherapy': HeartPulse,
  'paediatric-physiotherapy': Baby,
  'geriatric-physiotherapy': Glasses,
  'pelvic-health-oncology-and-skin': Ribbon,
  'public-and-occupational-health': HardHat,
  'ethics-and-evidence-based-practice': Scale,
};

export function getSubjectIcon(subjectId: string): IconComponent {
  return ICONS_BY_SUBJECT_ID[subjectId] ?? BookOpen;
}
