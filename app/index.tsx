import { AdSlot } from '../src/components/home/AdSlot';
import { GameTiles } from '../src/components/home/GameTiles';
import { HighScoreSummary } from '../src/components/home/HighScoreSummary';
import { HomeHeader } from '../src/components/home/HomeHeader';
import { RecommendationCard } from '../src/components/home/RecommendationCard';
import { ScreenFrame } from '../src/components/ui/ScreenFrame';
import { ScrollBody } from '../src/components/ui/ScrollBody';

export default function HomeRoute() {
  return (
    <ScreenFrame header={<HomeHeader />}>
      <ScrollBody>
        <RecommendationCard />
        <GameTiles />
        <HighScoreSummary />
        <AdSlot />
      </ScrollBody>
    </ScreenFrame>
  );
}
