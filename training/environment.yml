name: uhno-training
channels:
  - conda-forge
dependencies:
  - python=3.13
  - pytorch-cpu=2.10
  - numpy=2.5
  - scipy=1.18
  - pysoundfile
  - pyworld=0.3.5
  # pyworld 0.3.5 imports pkg_resources, which later releases of setuptools omit.
  - setuptools<81
  - onnx=1.20
  - onnxruntime=1.24
  - matplotlib-base=3.11
  - mypy=1.20
  - pytest
  - ruff=0.16
