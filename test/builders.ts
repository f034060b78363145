export * from '../dev/datasets/builders';
