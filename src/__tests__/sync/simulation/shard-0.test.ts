import { defineSimulationShard } from './define-shard';

defineSimulationShard(0);
