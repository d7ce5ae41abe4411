import { Controller } from '@nestjs/common';
import { RangeQuery } from '@shopbell/shared/api/analytics';
import { simulationApi, SimulationInput } from '@shopbell/shared/api/simulation';
import { Access, type ShopCaller } from '../../common/http/access';
import { CalledBy, Input, Serves } from '../../common/http/route';
import { SimulationService } from './simulation.service';

@Controller()
export class SimulationController {
  constructor(private readonly simulation: SimulationService) {}

  @Serves(simulationApi.read, Access.shop('analytics'))
  read(@CalledBy() { shopId }: ShopCaller, @Input() { months = 1 }: RangeQuery) {
    return this.simulation.read(shopId, months);
  }

  @Serves(simulationApi.save, Access.shop('analytics'))
  async save(@CalledBy() caller: ShopCaller, @Input() input: SimulationInput) {
    await this.simulation.save(caller.shopId, input, caller.language);
    return this.read(caller, input);
  }
}
