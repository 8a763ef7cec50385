name: uhno-training
channels:
  - conda-forge
dependencies:
  - python=3.13
  - pytorch-cpu=2.10
  - numpy
  - scipy
  - pysoundfile
  - pyworld=0.3.5
  # pyworld 0.3.5 imports pkg_resources, which later releases of setuptools omit.
  - setuptools<81
  - onnx
  - onnxruntime=1.24
  - matplotlib-base
  - mypy
  - pytest
  - ruff
